import { Card, ChipGroup } from '../../components';
import { t } from '../../domain/language';
import { languageNames } from '../../domain/language/locales';
import { useChosenLanguage } from '../../store/language';

const LanguageCard = () => {
  const [chosen, choose] = useChosenLanguage();
  const options = [
    { value: null, label: t('Same as the phone') },
    ...Object.entries(languageNames).map(([value, label]) => ({
      value,
      label,
    })),
  ];
  return (
    <Card>
      <ChipGroup
        label={t('Language')}
        options={options}
        value={chosen}
        onChange={choose}
      />
    </Card>
  );
};

export default LanguageCard;
