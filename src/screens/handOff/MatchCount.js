import { useState } from 'react';
import { AppText, PillFooter, Row, Stepper } from '../../components';
import { countUnseen } from '../../domain/custody/extraEdits';
import { t } from '../../domain/language';
import LineRow from './LineRow';

const MatchCount = ({ line, onMatch, onBack }) => {
  const [count, setCount] = useState(1);
  const unseen = countUnseen(line);
  return (
    <>
      <LineRow plain line={line} right={null} />
      <Row spread>
        <AppText>
          {t('How many of the {count} is it?', { count: unseen })}
        </AppText>
        <Stepper
          label={t('Pieces matched')}
          value={count}
          max={unseen}
          onChange={setCount}
        />
      </Row>
      <PillFooter
        secondary={{ label: t('Another piece'), onPress: onBack }}
        primary={{
          label: t('Match {count}', { count }),
          onPress: () => onMatch(count),
        }}
      />
    </>
  );
};

export default MatchCount;
