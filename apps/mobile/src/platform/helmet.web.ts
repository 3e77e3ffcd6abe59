// Takes the place of the router's manager of `<head>`. The app sets its page title itself.
export { Fragment as HelmetProvider } from 'react';
