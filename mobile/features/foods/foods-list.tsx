import type { Food } from '@tracker/core/records/rows';
import { Fragment, type ReactNode } from 'react';

import { Panel, Rule } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { NamedList } from '@/components/named-list';
import { Pill } from '@/components/pill';
import { useFormat } from '@/hooks/use-format';

import { useFoodPortion } from './use-food-portion';

function namesOf(food: Food): string[] {
  return [food.name, ...food.names];
}

function FoodRow({ food, onPress }: { food: Food; onPress: () => void }): ReactNode {
  const { portion, note } = useFoodPortion(food);
  const kcal = useFormat().kcal(portion.kcal);
  return (
    <ListRow
      title={food.name}
      detail={note}
      label={`${food.name}, ${note}, ${kcal}`}
      end={<Pill text={kcal} />}
      onPress={onPress}
    />
  );
}

export function FoodsList({ foods, onChoose }: { foods: Food[]; onChoose: (food: Food) => void }): ReactNode {
  return (
    <NamedList items={foods} namesOf={namesOf}>
      {(shown) => (
        <Panel $pad={4} $gap={0} testID="foods">
          {shown.map((food, index) => (
            <Fragment key={food.id}>
              {index > 0 && <Rule style={{ marginHorizontal: 12 }} />}
              <FoodRow food={food} onPress={() => onChoose(food)} />
            </Fragment>
          ))}
        </Panel>
      )}
    </NamedList>
  );
}
