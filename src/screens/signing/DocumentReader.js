import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  LinkButton,
  List,
  Notice,
  Row,
  TabStrip,
} from '../../components';
import { phrase } from '../../domain/documents/phrase';
import { listReviewTabs } from '../../domain/documents/review';
import { colors, space } from '../../theme';
import Headlines from './Headlines';
import LanguageSwitch from './LanguageSwitch';
import ChangedPartsNotice from './ChangedPartsNotice';
import RemarkLine from './RemarkLine';
import ReviewEntry from './ReviewEntry';

// A line that a colleague adds above must not move the one being read.
const KEEP_PLACE = { disabled: false };

const classifyEntry = ({ type, row }) =>
  row?.damages || row?.photos ? 'tall' : type;

// All that a sitting's documents say. Only the rows in view are mounted.
const DocumentReader = ({ reading }) => {
  const { state, review, remarks, say, onRemark, onValue } = reading;
  const tabs = listReviewTabs(review, remarks, state.changedParts?.entryIds);
  const [chosen, setChosen] = useState(
    review.lines ? 'lines' : tabs.find(({ name }) => name !== 'changed').name,
  );
  const tab = tabs.find(({ name }) => name === chosen) ?? tabs[0];
  const general = remarks.filter(remark => !remark.itemId);
  const unvalued = (review.asksValues ? review.lines : []).filter(
    line => line.highValue && !line.declaredValue,
  );
  const hasChanges = tabs[0].name === 'changed' && tab !== tabs[0];

  return (
    <>
      <List
        // A new list starts at the top.
        key={tab.name === 'changed' ? 'changed' : 'document'}
        flush
        data={tab.entries}
        extraData={reading}
        getItemType={classifyEntry}
        maintainVisibleContentPosition={KEEP_PLACE}
        header={
          <>
            <View style={styles.summary}>
              <Card>
                <Headlines reading={reading} />
                {general.map((remark, at) => (
                  <RemarkLine key={at} remark={remark} say={say} />
                ))}
                <Row spread wrap gap={0} style={styles.last}>
                  <LinkButton
                    icon="comment-text-outline"
                    label={say(
                      phrase(
                        general.length > 0
                          ? 'remark.editGeneral'
                          : 'remark.general',
                      ),
                    )}
                    onPress={() => onRemark({})}
                  />
                  <LanguageSwitch reading={reading} />
                </Row>
              </Card>
              {unvalued.length > 0 && tab.name !== 'highValue' && (
                <Notice
                  icon="diamond-stone"
                  message={say(
                    phrase('value.lacking', { count: unvalued.length }),
                  )}
                  action={{
                    label: say(phrase('value.show')),
                    onPress: () => setChosen('highValue'),
                  }}
                />
              )}
            </View>
            <TabStrip
              label={say(phrase('review.parts'))}
              options={tabs.map(({ name, count }) => ({
                value: name,
                label: say(phrase(`tab.${name}`)),
                count,
              }))}
              value={tab.name}
              onChange={setChosen}
              style={styles.ruled}
            />
          </>
        }
        footer={
          tab.name === 'highValue' && review.asksValues ? (
            <LinkButton
              icon="plus"
              label={say(phrase('value.declareAnother'))}
              style={styles.another}
              onPress={() => onValue({})}
            />
          ) : undefined
        }
        renderItem={({ item }) => (
          <ReviewEntry entry={item} reading={reading} />
        )}
      />
      <ChangedPartsNotice
        changedParts={state.changedParts}
        say={say}
        style={styles.changedParts}
        onShow={hasChanges ? () => setChosen('changed') : undefined}
      />
    </>
  );
};

const styles = StyleSheet.create({
  summary: { padding: space.md, gap: space.sm },
  last: { marginTop: -space.xs, marginBottom: -space.sm },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  another: { paddingHorizontal: space.md },
  changedParts: { borderRadius: 0 },
});

export default DocumentReader;
