// First, since a schema reads the configuration when it is made.
import './src/configureSchemas';
import { registerRootComponent } from 'expo';
import { App } from './App';

registerRootComponent(App);
