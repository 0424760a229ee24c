import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  LinkButton,
  List,
  ListRow,
  Screen,
  Sheet,
  TagSticker,
} from '../../components';
import { isClosed } from '../../domain/orders/statuses';
import { counted } from '../../domain/plural';
import { tagsOfRun } from '../../domain/tags/gaps';
import { runLabel, runLength, sortByTag } from '../../domain/tags/labels';
import { findByCode } from '../../domain/tags/lookup';
import {
  listStandingVoids,
  rollsOfJob,
  tallyRoll,
} from '../../domain/tags/tally';
import { restoreItems } from '../../store/actions/items';
import { restoreVoidedTag, voidSkippedTags } from '../../store/actions/tags';
import { useWorkspace } from '../../store/workspace';
import { colors, space } from '../../theme';
import withJob from '../withJob';
import TallyCard from './TallyCard';
import VoidReasons from './VoidReasons';

const rowsOf = job =>
  rollsOfJob(job).flatMap(roll => {
    const tally = tallyRoll(job, roll);
    return [
      { kind: 'roll', id: roll.id, tally },
      ...tally.gaps.map(run => ({
        kind: 'gap',
        id: `${roll.id}/${run.firstNo}`,
        roll,
        run,
      })),
      ...sortByTag(
        listStandingVoids(job).filter(voided => voided.tagRollId === roll.id),
      ).map(voided => ({ kind: 'void', id: voided.id, roll, voided })),
    ];
  });

const TagTallyScreen = ({ navigation, job }) => {
  const workspace = useWorkspace();
  const [gap, setGap] = useState(null);
  const rows = useMemo(() => rowsOf(job), [job]);
  const shipmentId = job.shipment.id;

  const isOpen = !isClosed(job.shipment);

  const voidGap = async reason => {
    const tags = tagsOfRun(gap.roll, gap.run);
    await voidSkippedTags(workspace, shipmentId, tags, reason);
    setGap(null);
  };

  const renderRoll = ({ tally }) => (
    <View style={styles.roll}>
      <TallyCard tally={tally} />
    </View>
  );

  const renderGap = ({ roll, run }) => (
    <ListRow
      icon="help-circle-outline"
      color={colors.warning}
      title={runLabel(roll, run)}
      subtitle={`${counted(runLength(run), 'number')} unaccounted for`}
      action={
        isOpen && (
          <LinkButton
            label="Void"
            aria-label={`Void ${runLabel(roll, run)}`}
            onPress={() => setGap({ roll, run })}
          />
        )
      }
    />
  );

  const renderVoid = ({ roll, voided }) => (
    <ListRow
      left={<TagSticker voided label={voided.tagLabel} colour={roll.colour} />}
      title="Void"
      subtitle={
        voided.itemName
          ? `${voided.itemName} was deleted: ${voided.reason}`
          : voided.reason
      }
      action={
        // A retagged item's old number must go on finding it.
        isOpen &&
        !findByCode(job, voided.tagLabel).item && (
          <LinkButton
            label="Restore"
            aria-label={`Restore ${voided.tagLabel}`}
            onPress={() =>
              voided.itemName
                ? restoreItems(workspace, shipmentId, [voided.id])
                : restoreVoidedTag(workspace, shipmentId, voided.id)
            }
          />
        )
      }
    />
  );

  const renderers = { roll: renderRoll, gap: renderGap, void: renderVoid };

  return (
    <Screen title="Tag tally" scroll={false} onBack={navigation.goBack}>
      <List
        data={rows}
        getItemType={row => row.kind}
        renderItem={({ item: row }) => renderers[row.kind](row)}
        empty={
          <EmptyState
            icon="tag-outline"
            title="No tag roll yet"
            message="Choose a roll on the shipment, and its numbers are counted here."
          />
        }
      />
      {gap && (
        <Sheet
          visible
          title={`Why void ${runLabel(gap.roll, gap.run)}?`}
          onClose={() => setGap(null)}
        >
          <VoidReasons onVoid={voidGap} />
        </Sheet>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  roll: { paddingVertical: space.sm },
});

export default withJob(TagTallyScreen);
