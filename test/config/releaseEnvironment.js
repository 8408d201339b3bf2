export const RELEASE_ENVIRONMENT = {
  API_BASE_URL: 'https://api.atajo.example',
  APP_IDENTIFIER: 'com.example.atajo',
  ADMOB_ANDROID_APP_ID: 'ca-app-pub-1~11',
  ADMOB_ANDROID_BANNER_ID: 'ca-app-pub-1/12',
  ADMOB_IOS_APP_ID: 'ca-app-pub-1~21',
  ADMOB_IOS_BANNER_ID: 'ca-app-pub-1/22',
  GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
  GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
};
