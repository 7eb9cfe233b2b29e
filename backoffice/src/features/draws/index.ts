import type {Feature} from '../feature';
import en from './en.json';
import ja from './ja.json';

export const drawsFeature: Feature = {translations: {ja, en}};
