export { MiniBars } from './BarGroup';
export { BarList, type BarListItem } from './BarList';
export { ColumnChart } from './ColumnChart';
export { DonutChart } from './DonutChart';
