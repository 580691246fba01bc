export default 'Svg';
