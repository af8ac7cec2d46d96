import {registerRootComponent} from 'expo';

import {App} from './src/app/App';
import {createNativeServices} from './src/native/createNativeServices';

const services = createNativeServices();

// Registers the component as `main`, the name that both native projects start.
registerRootComponent(() => <App services={services} />);
