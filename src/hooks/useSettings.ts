import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import type { Settings } from '../domain/settings/settings';
import { updateSettings } from '../redux/settingsSlice';
import { useAppSelector } from './useAppSelector';

export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const dispatch = useDispatch();
  const settings = useAppSelector((state) => state.settings);
  const changeSettings = useCallback(
    (changes: Partial<Settings>) => void dispatch(updateSettings(changes)),
    [dispatch],
  );
  return [settings, changeSettings];
}
