import { useSelector } from 'react-redux';
import type { AppState } from '../redux/appStore';

export const useAppSelector = useSelector.withTypes<AppState>();
