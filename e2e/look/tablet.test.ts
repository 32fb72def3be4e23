import { TABLET } from '../support/browser';
import { checkEveryScene } from './scene-checks';

checkEveryScene(TABLET);
