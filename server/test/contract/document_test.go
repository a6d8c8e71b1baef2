// Package contract tests the rules that hold for every operation in openapi.yaml.
package contract

import (
	"maps"
	"net/url"
	"os"
	"path"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v3"

	"yardlight/server/test/testserver"
)

type document struct {
	Paths      map[string]map[string]operation
	Components struct{ Schemas map[string]schema }
}

type operation struct {
	ID          string `yaml:"operationId"`
	Parameters  []parameter
	RequestBody struct {
		Content map[string]struct{ Schema schema }
	} `yaml:"requestBody"`

	method     string
	path       string
	bodySchema schema
}

type parameter struct {
	Name   string
	In     string
	Schema schema
}

type schema struct {
	Ref        string `yaml:"$ref"`
	Type       string
	Format     string
	Pattern    string
	Enum       []string
	MinLength  *int `yaml:"minLength"`
	MaxLength  *int `yaml:"maxLength"`
	MaxItems   *int `yaml:"maxItems"`
	Minimum    *float64
	Maximum    *float64
	Required   []string
	Properties map[string]schema
}

// request holds the path and query parameters and the body of one call.
type request struct {
	parameters parameters
	body       fields
}

type (
	parameters = map[string]string
	fields     = testserver.Fields
)

// loadOperations returns the operations of openapi.yaml, sorted by ID.
func loadOperations(t *testing.T) []operation {
	content, err := os.ReadFile("../../openapi.yaml")
	require.NoError(t, err)
	var parsed document
	require.NoError(t, yaml.Unmarshal(content, &parsed))

	var operations []operation
	for pathTemplate, operationsByMethod := range parsed.Paths {
		for method, operation := range operationsByMethod {
			operation.method, operation.path = strings.ToUpper(method), pathTemplate
			schemaName := path.Base(operation.RequestBody.Content["application/json"].Schema.Ref)
			operation.bodySchema = parsed.Components.Schemas[schemaName]
			operations = append(operations, operation)
		}
	}
	slices.SortFunc(operations, func(a, b operation) int { return strings.Compare(a.ID, b.ID) })
	return operations
}

func (o operation) formatURL(values parameters) string {
	formatted, query := o.path, url.Values{}
	for _, parameter := range o.Parameters {
		if parameter.In == "path" {
			formatted = strings.Replace(formatted, "{"+parameter.Name+"}", url.PathEscape(values[parameter.Name]), 1)
		} else {
			query.Set(parameter.Name, values[parameter.Name])
		}
	}
	return formatted + "?" + query.Encode()
}

func (o operation) sendRequest(client *testserver.Client, request request) *testserver.Response {
	if request.body == nil {
		return client.Send(o.method, o.formatURL(request.parameters), nil)
	}
	return client.Send(o.method, o.formatURL(request.parameters), request.body)
}

func (r request) withParameter(name, value string) request {
	changed := parameters{}
	maps.Copy(changed, r.parameters)
	changed[name] = value
	return request{changed, r.body}
}

func (r request) withField(name string, value any) request {
	r.body = maps.Clone(r.body)
	r.body[name] = value
	return r
}

func (r request) withoutField(name string) request {
	r.body = maps.Clone(r.body)
	delete(r.body, name)
	return r
}
