import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createRange, splitIntoChunks } from '@/domain/collections';

type GridProps = { columnCount: number; gap: number; children: ReactNode };

/** Lays out its children in rows of `columnCount` cells of equal width. */
export function Grid({ columnCount, gap, children }: GridProps): ReactElement {
  return (
    <View style={{ gap }}>
      {splitIntoChunks(Children.toArray(children), columnCount).map((cells, rowIndex) => (
        <View key={rowIndex} className="flex-row" style={{ gap }}>
          {createRange(columnCount).map((columnIndex) => (
            <View key={columnIndex} className="flex-1">
              {cells[columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
