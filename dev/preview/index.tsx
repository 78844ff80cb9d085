// First, because libraries read the direction while they load.
import './layoutDirection';
import './textInputState';

import { registerRootComponent } from 'expo';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';

import { App } from '@/app/App';
import { layout } from '@/shared/theme/layout';

import { createBrowserServices } from './createBrowserServices';

const services = createBrowserServices();
/** react-native-web resolves `start` and `end` from the nearest `dir` prop, which React Native's types lack. */
const directionProps = { dir: document.documentElement.dir };

function Preview(): ReactNode {
  return (
    <View style={layout.fill} {...directionProps}>
      <App services={use(services)} />
    </View>
  );
}

registerRootComponent(Preview);
