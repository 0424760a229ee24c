import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, LinkButton, List, Notice, TabStrip } from '../../components';
import { colors, space } from '../../theme';
import Headlines from './Headlines';
import RemarkLine from './RemarkLine';
import ReviewRow from './ReviewRow';
import Terms from './Terms';

// Every line of a sitting's documents. Only the rows in view are mounted.
const DocumentReader = ({ job, state, review, onRemark }) => {
  const { sitting, remarks, notice } = state;
  const remarkedOn = new Set(remarks.map(remark => remark.itemId));
  const remarked = [...review.noted, ...review.all].filter(row =>
    row.itemId ? remarkedOn.delete(row.itemId) : false,
  );
  const lists = { noted: review.noted, all: review.all, remarked, terms: [] };
  const tabs = [
    { value: 'noted', label: 'Noted', count: review.noted.length },
    { value: 'all', label: 'Every line', count: review.all.length },
    { value: 'remarked', label: 'Remarks', count: remarked.length },
    { value: 'terms', label: 'Statement' },
  ].filter(({ count }) => count !== 0);
  const [chosen, setChosen] = useState(review.listsItems ? 'all' : null);
  const tab = (tabs.find(({ value }) => value === chosen) ?? tabs[0]).value;
  const general = remarks.filter(remark => remark.itemId === null);

  return (
    <List
      flush
      data={lists[tab]}
      extraData={remarks}
      getItemType={row => (row.notes || row.photos ? 'tall' : 'plain')}
      header={
        <>
          <View style={styles.summary}>
            {notice && <Notice tone="warning" message={notice} />}
            <Card>
              <Headlines review={review} sitting={sitting} />
              {general.map(remark => (
                <RemarkLine
                  key={remark.side}
                  remark={remark}
                  parties={sitting.parties}
                />
              ))}
              <LinkButton
                icon="comment-text-outline"
                label={
                  general.length > 0 ? 'Edit general remarks' : 'General remark'
                }
                style={styles.last}
                onPress={() => onRemark({})}
              />
            </Card>
          </View>
          <TabStrip
            label="Parts of the paperwork"
            options={tabs}
            value={tab}
            onChange={setChosen}
            style={styles.ruled}
          />
        </>
      }
      footer={tab === 'terms' ? <Terms sitting={sitting} /> : undefined}
      renderItem={({ item }) => (
        <ReviewRow
          job={job}
          row={item}
          state={state}
          onRemark={onRemark}
          style={[styles.ruled, styles.row]}
        />
      )}
    />
  );
};

const styles = StyleSheet.create({
  summary: { padding: space.md, gap: space.sm },
  last: { marginTop: -space.xs, marginBottom: -space.sm },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  row: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
  },
});

export default DocumentReader;
