import { Tabs } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import House from 'lucide-react-native/icons/house';

import { TabBar } from '@/components/navigation/TabBar';

export default function TabsLayout() {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" options={{ title: 'Home', icon: House }} />
      <Tabs.Screen name="learn" options={{ title: 'Learn', icon: BookOpen }} />
      <Tabs.Screen name="tracker" options={{ title: 'Tracker', icon: CalendarDays }} />
      <Tabs.Screen name="me" options={{ title: 'Me', icon: CircleUserRound }} />
    </Tabs>
  );
}
