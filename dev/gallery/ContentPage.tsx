import Banknote from 'lucide-react-native/icons/banknote';
import Flame from 'lucide-react-native/icons/flame';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Wallet from 'lucide-react-native/icons/wallet';
import * as UI from '../../src/components/common';

export function ContentPage() {
  const { showToast } = UI.useToast();
  const handlePress = () => showToast('Pressed');
  return (
    <>
      <UI.HeroCard>
        <UI.Text variant="bodySmall" color="textSecondary" align="center">
          Available to spend
        </UI.Text>
        <UI.Amount value="150000.00" hasCountUp />
        <UI.ProgressBar ratio={0.78} label="Available limit" />
      </UI.HeroCard>
      <UI.TileRow>
        <UI.ActionTile icon={ShoppingBag} label="Shop" onPress={handlePress} />
        <UI.ActionTile icon={Banknote} label="Cash" onPress={handlePress} />
        <UI.ActionTile
          icon={ScanLine}
          label="Scan to Pay"
          isDisabled
          onPress={handlePress}
        />
      </UI.TileRow>
      <UI.TileRow>
        <UI.StatTile
          icon={Wallet}
          label="Wallet"
          value="₱150,000.00"
          onPress={handlePress}
        />
        <UI.StatTile
          icon={Flame}
          tone="warning"
          term="streak"
          label="Streak"
          value="3 on time"
        />
      </UI.TileRow>
      <UI.SectionHeader
        title="Rows"
        actionLabel="See all"
        onAction={handlePress}
      />
      <UI.ListCard>
        <UI.ListRow
          {...UI.getCategoryIcon('furniture')}
          title="Narra Living"
          subtitle="Furniture · In store"
          trailing={<UI.Badge label="From 1.79%" />}
          onPress={handlePress}
        />
        <UI.ListRow
          leading={<UI.Avatar name="Ma. Niña Dela Cruz-O'Neil Jr." size={44} />}
          title="Ma. Niña Dela Cruz-O'Neil Jr."
          onPress={handlePress}
        />
        <UI.ListRow
          isCompact
          leading={<UI.StatusIcon status="overdue" />}
          title="May 10"
          subtitle="3 days late"
          subtitleColor="danger"
          value="₱150,000.00"
        />
      </UI.ListCard>
      <UI.ListCard hasDividers={false}>
        <UI.BreakdownBar
          total="23383.50"
          parts={[
            { amount: '15000.00', tone: 'accent' },
            { amount: '8383.50', tone: 'warning' },
          ]}
        />
        <UI.DetailRow
          dotTone="accent"
          term="principal"
          label="Loan amount"
          value="₱15,000.00"
        />
        <UI.DetailRow
          dotTone="warning"
          term="interest"
          label="Interest, 6.21% a month"
          value="₱8,383.50"
        />
        <UI.Divider />
        <UI.DetailRow isTotal label="Total you repay" value="₱23,383.50" />
      </UI.ListCard>
      <UI.Card>
        <UI.ProgressRing ratio={1 / 3} label="1 of 3 payments">
          <UI.Text variant="bodySmall">Tier</UI.Text>
          <UI.Text variant="display">2</UI.Text>
        </UI.ProgressRing>
        <UI.SegmentedProgress
          label="2 of 6 paid"
          segments={['success', 'success', 'warning', null, null, null]}
        />
        <UI.Row isWrapping gap={8}>
          <UI.Badge tone="success" label="Paid" />
          <UI.Badge tone="warning" label="Due in 2 days" />
          <UI.Badge tone="danger" label="Overdue" />
          <UI.Badge tone="neutral" label="Cancelled" />
        </UI.Row>
      </UI.Card>
      <UI.Card>
        <UI.QrCode value="7KQ4-92MX" label="Purchase code" />
        <UI.CopyField label="Purchase code" value="7KQ4-92MX" />
      </UI.Card>
      <UI.Timeline
        steps={[
          { status: 'done', title: 'QR created', detail: '9:39 AM' },
          { status: 'current', title: 'Customer is choosing a plan' },
          { status: 'upcoming', title: 'Hand over the item' },
        ]}
      />
    </>
  );
}
