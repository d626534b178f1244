import { registerRootComponent } from 'expo';
import './global.css';
import { App } from './src/App';
import { launch } from './src/engine/runtime';

launch();
registerRootComponent(App);
