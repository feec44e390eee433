import { AppRegistry } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { phoneServices } from './src/platform/phone/services';

function PhoneApp() {
  return (
    <KeyboardProvider>
      <App services={phoneServices} />
    </KeyboardProvider>
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
