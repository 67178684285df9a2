export { OpinionsScreen } from './OpinionsScreen';
export { EditPostScreen, NewPostScreen } from './PostFormScreens';
export { ManagePostsScreen, PostSearchScreen } from './PostListScreens';
export { PostScreen } from './PostScreen';
