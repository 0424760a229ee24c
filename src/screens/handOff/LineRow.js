import { ListRow, TagSticker } from '../../components';
import { translateRoomName } from '../../domain/catalog/translate';
import {
  lineWords,
  describeItemName,
} from '../../domain/custody/checkOff/wording';
import { useChecked } from '../../store/handOffs';
import LineMark from './LineMark';

const LineRow = ({ line, ...row }) => {
  const { item } = line;
  const colour = useChecked(
    ({ job }) => job.directory.get('tagRolls', item.tagRollId)?.colour,
  );
  return (
    <ListRow
      title={describeItemName(item)}
      subtitle={`${lineWords(line)} · ${translateRoomName(item.room)}`}
      left={<TagSticker label={item.tagLabel} colour={colour} />}
      right={<LineMark line={line} />}
      {...row}
    />
  );
};

export default LineRow;
