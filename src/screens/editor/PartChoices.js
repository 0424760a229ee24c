import { Chip, Row } from '../../components';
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
        label={`Tag as ${value.length || offered.length} pieces`}
        selected={isApart}
        onPress={() => onChange(isApart ? [] : offered)}
      />
      {isApart &&
        offered.map(part => (
          <Chip
            key={part}
            label={capitalised(part)}
            selected={value.includes(part)}
            onPress={() => toggle(part)}
          />
        ))}
    </Row>
  );
};

export default PartChoices;
