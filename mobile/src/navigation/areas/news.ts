import Newspaper from 'lucide-react-native/icons/newspaper';
import { loadLazily, type ScreenDefinitions } from '../screenDefinition';

function importArea(): Promise<typeof import('../../screens/news')> {
  return import('../../screens/news');
}

export const newsScreens = {
  ManagePosts: {
    path: 'hr/posts',
    title: 'Posts',
    component: loadLazily(importArea, 'ManagePostsScreen'),
    access: 'hr',
    menu: { icon: Newspaper, order: 120 },
  },
  PostSearch: { path: 'posts', title: 'Posts', component: loadLazily(importArea, 'PostSearchScreen') },
  NewPost: {
    path: 'hr/posts/new',
    title: 'New post',
    component: loadLazily(importArea, 'NewPostScreen'),
    access: 'hr',
  },
  Post: { path: 'posts/:id', title: 'Company news', component: loadLazily(importArea, 'PostScreen') },
  EditPost: {
    path: 'posts/:id/edit',
    title: 'Edit post',
    component: loadLazily(importArea, 'EditPostScreen'),
    access: 'hr',
  },
  PostOpinions: {
    path: 'posts/:id/opinions',
    title: 'Opinions',
    component: loadLazily(importArea, 'OpinionsScreen'),
    access: 'hr',
  },
} satisfies ScreenDefinitions;
