import { Chip, Row } from '../../components';
import { translatePart } from '../../domain/catalog/translate';
import { plural } from '../../domain/language';
import { capitalised } from '../../domain/strings';

// Each chosen part gets its own tag, linked to the others.
const PartChoices = ({ offered, value, onChange }) => {
  const isApart = value.length > 0;
  const toggle = part =>
    onChange(offered.filter(one => value.includes(one) !== (one === part)));
  return (
    <Row wrap gap={6}>
      <Chip
        icon="puzzle-outline"
        label={plural(
          value.length || offered.length,
          'Tag as {count} piece',
          'Tag as {count} pieces',
        )}
        selected={isApart}
        onPress={() => onChange(isApart ? [] : offered)}
      />
      {isApart &&
        offered.map(part => (
          <Chip
            key={part}
            label={capitalised(translatePart(part))}
            selected={value.includes(part)}
            onPress={() => toggle(part)}
          />
        ))}
    </Row>
  );
};

export default PartChoices;
