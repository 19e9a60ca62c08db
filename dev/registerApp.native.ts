// A development build runs the production entry, with the phone's own adapters.
import '../index';
