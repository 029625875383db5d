import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Bell from 'lucide-react-native/icons/bell';
import { Button, Text } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SvgXml } from 'react-native-svg';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const First = ({ navigation }: any) => (
  <Button title="Next" onPress={() => navigation.navigate('Second')} />
);
const Home = () => (
  <Tabs.Navigator>
    <Tabs.Screen name="First" component={First} />
  </Tabs.Navigator>
);
const Second = () => (
  <SafeAreaView>
    <Bell />
    <SvgXml xml='<svg viewBox="0 0 9 9"><path d="M0 0H9"/></svg>' />
    <Text>Arrived</Text>
  </SafeAreaView>
);

test('tabs, stacks, safe areas and drawings all work on the simulated phone', async () => {
  await render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="Second" component={Second} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await fireEvent.press(screen.getByText('Next'));
  expect(await screen.findByText('Arrived')).toBeVisible();
});
