import AsyncStorage from '@react-native-async-storage/async-storage';

export const readSetting = async key =>
  JSON.parse(await AsyncStorage.getItem(key));

export const writeSetting = (key, value) =>
  AsyncStorage.setItem(key, JSON.stringify(value ?? null));

export const removeSetting = key => AsyncStorage.removeItem(key);
