import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useAppNavigation } from '../../platform/navigation';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useChatStrings } from './strings';

/** Leads from a product or an order to the inquiry board and to chat, with that product or order attached. */
export function SupportLinks({ subject }: { subject: { productId: string } | { orderId: string } }) {
  const t = useChatStrings();
  const navigation = useAppNavigation();
  const boardLink =
    'productId' in subject
      ? { title: t('links.productQuestions'), onPress: () => navigation.push('ProductInquiries', subject) }
      : { title: t('links.orderInquiry'), onPress: () => navigation.push('NewInquiry', subject) };

  return (
    <Section title={t('links.title')} gap={0}>
      <ListRow icon={MessageCircleQuestionMark} {...boardLink} />
      <ListRow
        icon={MessagesSquare}
        title={t('links.chat')}
        onPress={() => navigation.push('Chat', subject)}
      />
    </Section>
  );
}
