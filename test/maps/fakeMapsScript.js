// Stands in for the Maps JavaScript API, as far as @vis.gl/react-google-maps calls it.
// The block keeps these names out of the page's global scope.
{
  const TILE_SIZE_PIXELS = 256;

  function createLatLng({ lat, lng }) {
    return { lat: () => lat, lng: () => lng, toJSON: () => ({ lat, lng }) };
  }

  /** Draws a grid in an equirectangular projection. */
  class FakeMap {
    listeners = new Set();
    markers = new Set();

    constructor(element, options) {
      this.element = element;
      this.options = options;
      element.role = "region";
      element.ariaLabel = "Map";
      Object.assign(element.style, {
        position: "relative",
        overflow: "hidden",
        background: "repeating-conic-gradient(#cde5c4 0 25%, #dcedd5 0 50%) 0 0 / 40px 40px",
      });
      element.addEventListener("click", domEvent => this.emitClick(domEvent));
    }

    getDiv = () => this.element;
    getCenter = () => createLatLng(this.options.center);
    getZoom = () => this.options.zoom;
    getPixelsPerDegree = () => (TILE_SIZE_PIXELS * 2 ** this.options.zoom) / 360;
    moveCamera = camera => this.setOptions(camera);

    setOptions(options) {
      Object.assign(this.options, options);
      for (const marker of this.markers) marker.drawElement();
    }

    emitClick(domEvent) {
      const { x, y, width, height } = this.element.getBoundingClientRect();
      const { center } = this.options;
      const latLng = createLatLng({
        lat: center.lat - (domEvent.clientY - y - height / 2) / this.getPixelsPerDegree(),
        lng: center.lng + (domEvent.clientX - x - width / 2) / this.getPixelsPerDegree(),
      });
      const clickListeners = [...this.listeners].filter(({ type }) => type === "click");
      for (const { handler } of clickListeners) handler({ domEvent, latLng, stop() {} });
    }
  }

  class FakeMarker {
    listeners = new Set();
    element = Object.assign(document.createElement("div"), { role: "img", ariaLabel: "Marker" });

    constructor({ position }) {
      this.position = position;
      this.element.style.cssText =
        "position:absolute;width:16px;height:16px;margin:-8px;border-radius:8px;background:red";
    }

    setDraggable() {}
    setOptions = ({ position }) => this.setPosition(position);

    setPosition(position) {
      this.position = position;
      this.drawElement();
    }

    setMap(map) {
      this.map?.markers.delete(this);
      this.map = map;
      this.map?.markers.add(this);
      this.drawElement();
    }

    drawElement() {
      this.element.remove();
      if (!this.map) return;
      const { center } = this.map.options;
      const scale = this.map.getPixelsPerDegree();
      this.element.style.left = `calc(50% + ${(this.position.lng - center.lng) * scale}px)`;
      this.element.style.top = `calc(50% + ${(center.lat - this.position.lat) * scale}px)`;
      this.map.element.append(this.element);
    }
  }

  const { maps } = window.google;
  Object.assign(maps, {
    Map: FakeMap,
    Marker: FakeMarker,
    Settings: { getInstance: () => ({}) },
    importLibrary: async () => maps,
    event: {
      addListener(target, type, handler) {
        const listener = { type, handler };
        target.listeners.add(listener);
        return { remove: () => target.listeners.delete(listener) };
      },
      clearInstanceListeners: target => target.listeners.clear(),
    },
  });

  const callbackPath = new URL(document.currentScript.src).searchParams.get("callback");
  maps[callbackPath.replace("google.maps.", "")]();
}
