import { noop } from 'lodash-es';
import type { ServiceContext } from '../store/ServiceContext';

export const startHistory: (context: ServiceContext) => void = noop;
