import { AppText, ListRow, Sheet } from '../../components';
import {
  describeWord,
  nameWithTag,
} from '../../domain/custody/checkOff/wording';
import { listMarkIds } from '../../domain/custody/line';
import { t } from '../../domain/language';
import { settleDisagreement } from '../../store/actions/handOffs';
import { useChecked, useCheckOff, useCheckOffJob } from '../../store/handOffs';
import { formatDateTime } from '../../utils/dates';

const DisagreementSheet = ({ itemId, onClose }) => {
  const { workspace, handOff } = useCheckOff();
  const job = useCheckOffJob();
  const line = useChecked(checkOff => checkOff.line(itemId));
  if (!line) {
    return null;
  }
  const settle = markId =>
    settleDisagreement(workspace, handOff, {
      itemId,
      markId,
      seenIds: listMarkIds(line),
    }).then(onClose);

  return (
    <Sheet visible title={nameWithTag(line.item)} onClose={onClose}>
      <AppText>
        {line.isDisputed
          ? t(
              'These marks disagree. Look at the piece, then tap the one that is right.',
            )
          : t('This has been settled on another phone.')}
      </AppText>
      {line.words.map(word => {
        const { by, said } = describeWord(job, line, word);
        return (
          <ListRow
            key={word.mark.id}
            plain
            chevron
            icon="account-outline"
            title={said}
            subtitle={`${by} · ${formatDateTime(word.mark.createdAt)}`}
            onPress={() => settle(word.mark.id)}
          />
        );
      })}
    </Sheet>
  );
};

export default DisagreementSheet;
