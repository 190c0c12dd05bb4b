/* Stands in for leaflet.css, whose image URLs Metro cannot resolve. */
.preview-map {
  position: absolute;
  inset: 0;
  z-index: 0;
  overflow: hidden;
  outline: none;
  cursor: grab;
  touch-action: none;
  user-select: none;
}

.leaflet-pane,
.leaflet-pane > *,
.leaflet-tile-container,
.leaflet-tile {
  position: absolute;
  top: 0;
  left: 0;
  z-index: 0;
  transform-origin: 0 0;
}

.leaflet-control-attribution {
  position: absolute;
  right: 14px;
  bottom: 1px;
  color: var(--text-secondary);
  font:
    9px/12px Inter_400Regular,
    system-ui;
}

.preview-map-marker {
  display: flex;
  width: max-content;
  padding: 0;
  border: 0;
  background: none;
  translate: -50% -50%;
  cursor: pointer;
}

.preview-map-position {
  box-sizing: border-box;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #2f7cf6;
  box-shadow: 0 0 0 8px rgb(47 124 246 / 18%);
  pointer-events: none;
}

/* Shows movement in cities for which the backdrop has no streets. */
.preview-map-grid .leaflet-tile {
  background: radial-gradient(var(--border) 1.5px, transparent 2px) 0 0 / 32px 32px;
}

/* Fades the streets out where the extract ends. */
.preview-map-edge {
  filter: blur(10px);
}
