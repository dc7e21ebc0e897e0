import { useNavigation } from '@react-navigation/native';
import { Avatar, ListRow } from '@shared/components';

/** A player's number and name. Unless `onPress` says otherwise, it opens their profile. */
export function SpotRow({ spot, ...props }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={spot.name}
      leading={<Avatar name={spot.name} jersey={spot.jersey} />}
      onPress={() => navigation.navigate('Player', { teamId: spot.teamId, spotId: spot.id })}
      {...props}
    />
  );
}
