import { useState } from 'react';
import { AppText, PillFooter, Row, Stepper } from '../../components';
import { countUnseen } from '../../domain/custody/extraEdits';
import LineRow from './LineRow';

const MatchCount = ({ line, onMatch, onBack }) => {
  const [count, setCount] = useState(1);
  const unseen = countUnseen(line);
  return (
    <>
      <LineRow plain line={line} right={null} />
      <Row spread>
        <AppText>{`How many of the ${unseen} is it?`}</AppText>
        <Stepper
          label="Pieces matched"
          value={count}
          max={unseen}
          onChange={setCount}
        />
      </Row>
      <PillFooter
        secondary={{ label: 'Another piece', onPress: onBack }}
        primary={{ label: `Match ${count}`, onPress: () => onMatch(count) }}
      />
    </>
  );
};

export default MatchCount;
