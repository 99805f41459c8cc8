import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/src/components/feedback';
import { ItemList } from '@/src/components/layout';
import { Button, ListRow } from '@/src/components/ui';
import { corner, lift, themedStyles } from '@/src/theme';

import { isLong, joinDetails, narrowRow, rowCount, type Paper } from './paper';
import { PaperView } from './view/paper-view';

/** A paper lying on a screen. The rows of a long one open in a list of their own. */
export function PaperPreview({ paper }: { paper: Paper }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isListing, setListing] = useState(false);
  const count = rowCount(paper);

  return (
    <>
      <View testID="paper" style={styles.frame}>
        <PaperView paper={paper} />
      </View>
      {isLong(paper) && (
        <Button
          variant="secondary"
          icon="format-list-bulleted"
          label={t('paper.seeAllLines', { count })}
          onPress={() => setListing(true)}
        />
      )}
      <Sheet
        visible={isListing}
        scroll={false}
        title={t('paper.lineCount', { count })}
        onClose={() => setListing(false)}
      >
        <AllRows paper={paper} />
      </Sheet>
    </>
  );
}

function AllRows({ paper }: { paper: Paper }): ReactElement {
  return (
    <ItemList
      items={paper.tables.flatMap((table) => table.rows.map((row) => ({ table, row })))}
      keyOf={(_, index) => String(index)}
      renderItem={({ table, row }) => {
        const { name, detail, figure, underFigure } = narrowRow(table, row);
        return (
          <ListRow
            title={name}
            subtitle={joinDetails([table.heading, detail])}
            amount={figure}
            caption={underFigure}
          />
        );
      }}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: corner.small,
    borderWidth: 1,
    borderColor: colors.hairline,
    ...lift.resting,
  },
}));
