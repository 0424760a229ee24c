import { useEffect } from 'react';
import { atom, useRecoilState, useRecoilValue } from 'recoil';
import { device } from '../device';
import { announceLocale, readDeviceLocale } from '../device/locale';
import { setLocale } from '../domain/language';
import { chooseLocale } from '../domain/language/locales';

const SETTING = 'language';

// `{ chosen, locale }`, where no chosen language means the phone's. Null at first.
const languageState = atom({ key: 'language', default: null });

const applyLanguage = chosen => {
  const locale = chooseLocale(readDeviceLocale(), chosen);
  setLocale(locale);
  announceLocale(locale);
  return { chosen, locale };
};

// Mounted once. True when the saved choice has been read.
export const useLanguageLifecycle = () => {
  const [language, setLanguage] = useRecoilState(languageState);
  useEffect(() => {
    device
      .readSetting(SETTING)
      .catch(() => null)
      .then(chosen => setLanguage(applyLanguage(chosen)));
  }, [setLanguage]);
  return language !== null;
};

export const useLocale = () => useRecoilValue(languageState)?.locale;

// `[chosen, choose]`
export const useChosenLanguage = () => {
  const [language, setLanguage] = useRecoilState(languageState);
  const choose = async chosen => {
    await device.writeSetting(SETTING, chosen);
    setLanguage(applyLanguage(chosen));
  };
  return [language.chosen, choose];
};
