import { TabScreen } from '@/components/navigation/TabScreen';
import { QuestionsMenuRow } from '@/components/questions/QuestionsMenuRow';
import { ScrollBody } from '@/components/ui/ScrollBody';

export default function MeRoute() {
  return (
    <TabScreen title="Me">
      <ScrollBody>
        <QuestionsMenuRow />
      </ScrollBody>
    </TabScreen>
  );
}
