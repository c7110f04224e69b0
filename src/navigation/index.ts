export {Navigation} from './Navigation';
