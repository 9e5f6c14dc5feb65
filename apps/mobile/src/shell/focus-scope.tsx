// Native navigators already keep input and screen readers away from a covered screen.
export { Fragment as FocusScope } from 'react';
