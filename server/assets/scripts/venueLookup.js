const DEBOUNCE_MS = 200;

const container = document.querySelector('.lookup');
const nameInput = container.querySelector('input');
const suggestionList = container.querySelector('.suggestions');
const {city, address, lat, lng} = nameInput.form.elements;
let debounceTimer;

function closeSuggestions() {
  nameInput.focus();
  suggestionList.replaceChildren();
}

function selectVenue(venue) {
  nameInput.value = venue.name;
  if (address) {
    address.value = venue.address;
  }
  lat.value = venue.lat;
  lng.value = venue.lng;
  closeSuggestions();
}

function createSuggestion(venue) {
  const caption = document.createElement('span');
  caption.className = 'caption';
  caption.textContent = venue.address || `${venue.lat}, ${venue.lng}`;
  const button = document.createElement('button');
  button.type = 'button';
  button.append(venue.name, caption);
  button.addEventListener('click', () => selectVenue(venue));
  return button;
}

/** A failed lookup has no suggestions; the fields can still be typed. */
function fetchVenues(search) {
  const query = new URLSearchParams({city: city.value, search});
  return fetch(`/admin/venues/suggestions?${query}`)
    .then(response => response.json())
    .catch(() => []);
}

async function updateSuggestions() {
  const search = nameInput.value;
  const venues = search.trim().length < 2 ? [] : await fetchVenues(search);
  if (search === nameInput.value && document.activeElement === nameInput) {
    suggestionList.replaceChildren(...venues.map(createSuggestion));
    suggestionList.scrollIntoView({block: 'nearest'});
  }
}

nameInput.addEventListener('input', () => {
  clearTimeout(debounceTimer);
  debounceTimer = setTimeout(updateSuggestions, DEBOUNCE_MS);
});

container.addEventListener('keydown', event => {
  const step = {ArrowDown: 1, ArrowUp: -1}[event.key];
  if (step !== undefined) {
    event.preventDefault();
    const controls = [nameInput, ...suggestionList.children];
    controls[controls.indexOf(event.target) + step]?.focus();
  } else if (event.key === 'Escape') {
    closeSuggestions();
  }
});

for (const eventType of ['click', 'focusin']) {
  document.addEventListener(eventType, event => {
    if (!container.contains(event.target)) {
      suggestionList.replaceChildren();
    }
  });
}
