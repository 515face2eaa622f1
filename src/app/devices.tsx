export { DevicePickerScreen as default } from '@/components/devices/DevicePickerScreen';
