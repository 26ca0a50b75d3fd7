export { flawOf as default } from './prove';
