export { BarList, type BarListItem } from './BarList';
