import type { NamedPerson, Person } from '@palace/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addRelation, savePerson } from '@/lib/people/changes';
import { relationsQuery } from '@/lib/people/queries';
import { type Kinship, KINSHIPS, relativesOf } from '@/lib/people/relatives';

import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { ProblemNotice } from '../ui/notice';
import { Row, RowGroup } from '../ui/rows';
import { PersonPicker } from './PersonPicker';

interface Props {
  person: Person;
  people: Person[];
  onClose: () => void;
}

/** Asks what they are, then who. A partner is never taken for a child's other parent unasked. */
export function RelationDialog({ person, people, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: relations = [] } = useQuery(relationsQuery);
  const [kind, setKind] = useState<Kinship>();
  const [child, setChild] = useState<NamedPerson>();
  const relativesWho = (are: Kinship | undefined, id = person.id): Person[] =>
    relativesOf(id, people, relations)
      .filter(each => each.kind === are)
      .map(each => each.person);
  const partners = relativesWho('partner');

  const linking = useMutation({
    async mutationFn({ other, isNew, as }: { other: NamedPerson; isNew: boolean; as: Kinship }) {
      const hasOtherParent = relativesWho('parent', other.id).length > 0;
      if (isNew) await savePerson({ ...other, palaceId: person.palaceId }, true);
      await addRelation({ fromPersonId: other.id, kind: as, toPersonId: person.id });
      return as === 'child' && partners.length > 0 && !hasOtherParent;
    },
    onSuccess: (asksParent, { other }) => (asksParent ? setChild(other) : onClose()),
  });
  const parenting = useMutation({ mutationFn: addRelation, onSuccess: onClose });

  if (child)
    return (
      <Dialog title={t('relation.otherParent', { name: child.name })} onClose={onClose}>
        <RowGroup>
          {partners.map(({ id, name }) => (
            <Row
              key={id}
              label={name}
              onPress={() =>
                parenting.isPending ||
                parenting.mutate({ fromPersonId: id, kind: 'parent', toPersonId: child.id })
              }
            />
          ))}
        </RowGroup>
        <ProblemNotice error={parenting.error} />
        <Button kind="soft" label={t('relation.nobodyOfThese')} onPress={onClose} />
      </Dialog>
    );
  if (kind)
    return (
      <PersonPicker
        title={t(`relation.kind.${kind}`)}
        people={people}
        chosenIds={[person, ...relativesWho(kind)].map(({ id }) => id)}
        status={<ProblemNotice error={linking.error} />}
        onPick={(other, isNew) => linking.isPending || linking.mutate({ other, isNew, as: kind })}
        onClose={onClose}
      />
    );
  return (
    <Dialog title={t('relation.question', { name: person.name })} onClose={onClose}>
      <RowGroup>
        {KINSHIPS.map(each => (
          <Row key={each} label={t(`relation.kind.${each}`)} onPress={() => setKind(each)} />
        ))}
      </RowGroup>
    </Dialog>
  );
}
