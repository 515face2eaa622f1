import { useConnection, usePendingStops } from './useStores';

export function useIsConnected(): boolean {
  return useConnection((connection) => connection.state === 'connected');
}

/** Whether the link to the last rover was lost before a Stop was sure to have arrived. */
export function useMayStillBeMoving(): boolean {
  const address = useConnection((connection) => connection.lastDevice?.address);
  return usePendingStops(
    ({ stopCharsByAddress }) => address !== undefined && stopCharsByAddress.has(address),
  );
}
