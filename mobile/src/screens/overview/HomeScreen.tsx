import type { ReactNode } from 'react';
import { QueryState } from '../../components/QueryState';
import { useHome } from '../../services/overview';
import { ScrollPage } from '../../templates/ScrollPage';
import { Greeting } from './Greeting';
import { HomeTiles } from './HomeTiles';

export function HomeScreen(): ReactNode {
  const homeQuery = useHome();
  return (
    <ScrollPage onRefresh={homeQuery.refetch}>
      <Greeting />
      <QueryState query={homeQuery}>{(home) => <HomeTiles home={home} />}</QueryState>
    </ScrollPage>
  );
}
