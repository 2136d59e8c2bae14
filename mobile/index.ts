// The system can start the app for a location update alone, with no screen, and so with no route.
import './services/routeTracking';
import 'expo-router/entry';
