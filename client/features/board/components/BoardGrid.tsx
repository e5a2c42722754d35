import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { computeTileLayout, getTileGap } from '../boardLayout';
import type { BoardPage } from '../hooks/useBoardPage';
import { useElementSize } from '../hooks/useElementSize';
import { useScreenScale } from '../hooks/useScreenScale';
import { BoardTile } from './BoardTile';

const MIN_DIGIT_COUNT = 2;

interface BoardGridProps {
  page: BoardPage;
  highlightedDoctorIds: string[];
}

export function BoardGrid({ page, highlightedDoctorIds }: BoardGridProps): ReactNode {
  const screen = useScreenScale();
  const [area, handleLayout] = useElementSize();
  const layout = area && computeTileLayout(page.pageSize, area, screen);
  const tokens = page.boards.flatMap((board) => [board.nowServingToken ?? 0, ...board.nextTokens]);
  const digitCount = Math.max(MIN_DIGIT_COUNT, String(Math.max(...tokens)).length);
  return (
    <ScrollView
      onLayout={handleLayout}
      tabIndex={screen.isPhone ? 0 : undefined}
      showsVerticalScrollIndicator={false}
      style={styles.area}
      contentContainerStyle={[styles.grid, { gap: getTileGap(screen) }]}
    >
      {layout &&
        page.boards.map((board) => (
          <BoardTile
            key={board.doctorId}
            board={board}
            layout={layout}
            digitCount={digitCount}
            isHighlighted={highlightedDoctorIds.includes(board.doctorId)}
          />
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
