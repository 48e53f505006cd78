export { MySeriesScreen as default } from '@/studio/series/my-series-screen';
