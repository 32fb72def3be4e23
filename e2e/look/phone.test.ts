import { PHONE } from '../support/browser';
import { checkEveryScene } from './scene-checks';

checkEveryScene(PHONE);
