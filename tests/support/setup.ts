import { configure } from '@testing-library/react-native';
import { closeScriptedSockets } from './scriptedSocket';

configure({ asyncUtilTimeout: 15_000 });
afterEach(closeScriptedSockets);
