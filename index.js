import {registerRootComponent} from 'expo';

import {App} from './src/app/App';
import {createRuntimeHost} from './src/app/runtime/runtimeHost';
import {createNativeServices} from './src/native/createNativeServices';

const runtimeHost = createRuntimeHost(createNativeServices());

// Registers the component as `main`, the name that both native projects start.
registerRootComponent(() => <App runtimeHost={runtimeHost} />);
