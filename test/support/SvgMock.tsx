import { View } from 'react-native';

// Stands in for the component that react-native-svg-transformer builds from a file.
export default View;
