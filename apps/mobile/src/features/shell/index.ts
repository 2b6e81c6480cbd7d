export { NotFoundScreen } from './not-found-screen';
export { RootLayout } from './root-layout';
export { TabsLayout } from './tabs-layout';
