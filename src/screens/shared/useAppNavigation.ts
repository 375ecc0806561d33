import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { Routes } from '../routes';

export const useAppNavigation = useNavigation<NavigationProp<Routes>>;
