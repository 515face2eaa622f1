import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { useMonitor, useStores } from '@/hooks/useStores';
import { formatTime } from '@/lib/format';
import type { ReplyLine } from '@/lib/replyLog';
import { SPACING } from '@/theme/metrics';

import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** Scrolling further than this from the newest line pauses the list. */
const FOLLOW_DISTANCE = 8;

function ReplyRow({ line }: { line: ReplyLine }): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Text variant="monoSmall" color="textMuted" style={styles.time}>
        {formatTime(line.receivedAt)}
      </Text>
      <Text variant="mono" style={styles.text}>
        {line.text}
      </Text>
    </View>
  );
}

function renderRow({ item }: ListRenderItemInfo<ReplyLine>): ReactElement {
  return <ReplyRow line={item} />;
}

/**
 * The list is inverted, so at scroll offset 0 it follows new lines without scrolling. While it is
 * scrolled up it shows a snapshot, since a fast sketch replaces all 200 lines within a second.
 */
export function ReplyList(): ReactNode {
  const { monitor } = useStores();
  const list = useRef<FlatList<ReplyLine>>(null);
  const [snapshot, setSnapshot] = useState<readonly ReplyLine[] | null>(null);
  const lines = useMonitor((state) => snapshot ?? state.lines);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const isFollowing = nativeEvent.contentOffset.y <= FOLLOW_DISTANCE;
    setSnapshot(isFollowing ? null : (snapshot ?? monitor.getState().lines));
  }

  function followNewLines(): void {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setSnapshot(null);
  }

  return (
    <View style={styles.area}>
      <FlatList
        ref={list}
        testID="reply-list"
        inverted
        data={[...lines].reverse()}
        // Rows are keyed by index, so that a new line changes their text and mounts no new view.
        keyExtractor={(_line, index) => String(index)}
        renderItem={renderRow}
        initialNumToRender={16}
        windowSize={3}
        onScroll={handleScroll}
        contentContainerStyle={styles.content}
      />
      {snapshot && (
        <Button
          label="Latest"
          icon="scrollToEnd"
          variant="primary"
          onPress={followNewLines}
          style={styles.latestButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  // In an inverted list, flex-end is the top edge.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: 2 },
  time: { lineHeight: 18 },
  text: { flex: 1 },
  latestButton: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
