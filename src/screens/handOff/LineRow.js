import { ListRow, TagSticker } from '../../components';
import { lineWords, pieceName } from '../../domain/custody/checkOff/wording';
import { useCheckOff } from '../../store/handOffs';
import LineMark from './LineMark';

const LineRow = ({ line, ...row }) => {
  const { directory } = useCheckOff().job;
  const { item } = line;
  const colour = directory.get('tagRolls', item.tagRollId)?.colour;
  return (
    <ListRow
      title={pieceName(item)}
      subtitle={`${lineWords(line)} · ${item.room}`}
      left={<TagSticker label={item.tagLabel} colour={colour} />}
      right={<LineMark line={line} />}
      {...row}
    />
  );
};

export default LineRow;
